import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/hooks/use-app';
import { useDisplayNameForm } from '@/hooks/use-display-name-form';
import { useWording } from '@/hooks/use-wording';
import { DisplayNameField } from './display-name-field';

export function DisplayNameRow({ displayName }: { displayName: string }): ReactNode {
  const { account } = useApp();
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);
  const form = useDisplayNameForm(displayName, async (newName) => {
    await account.updateProfile({ displayName: newName });
    setIsOpen(false);
  });

  function openSheet(): void {
    form.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Row
        icon={UserRound}
        title={t('account.displayName')}
        detail={displayName || t('settings.notSet')}
        onPress={openSheet}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.changeName')}
        unsaved={form.isDirty}
        footer={<Button label={t('common.save')} busy={form.isSaving} onPress={form.submit} />}>
        <DisplayNameField form={form} />
      </Sheet>
    </>
  );
}
