import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPhonePorts } from '@/adapters/create-phone-ports';
import { Root } from '@/components/app/Root';
import { createServices } from '@/services/create-services';

// Services start outside React, because a car, voice or widget launch has no screen.
const services = createServices(createPhonePorts());
void services.startup.startServices();

registerRootComponent(() => createElement(Root, { services }));
