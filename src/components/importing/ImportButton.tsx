import { useState } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTranslation } from '@/hooks/useTranslation';
import { ImportSourceSheet } from './ImportSourceSheet';

export function ImportButton() {
  const { translate } = useTranslation();
  const isImporting = useStore(useServices().importer.store, ({ status }) => status !== 'idle');
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <IconButton
        icon="add"
        label={translate('importing.title')}
        isDisabled={isImporting}
        onPress={() => setIsChoosing(true)}
      />
      <ImportSourceSheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
