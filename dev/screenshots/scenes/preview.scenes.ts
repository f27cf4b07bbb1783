import { getAppFrame } from '../../preview/automation/app-driver';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'panel',
    showsPanel: true,
    async setUp({ page }) {
      await getAppFrame(page).getByText('Blue Hour').click();
      await page.getByText('The browser receives PCM').waitFor();
    },
  },
];
