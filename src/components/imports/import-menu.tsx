import { isDecided, type ImportedEmail } from '@varda/core/imports/imported-email';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { useApp } from '@/hooks/use-app';
import { useImportAction } from '@/hooks/use-imports';
import { useWording } from '@/hooks/use-wording';
import { formatImportTitle } from '@/i18n/import-labels';
import { confirm } from '@/stores/confirm-store';

interface Props {
  email: ImportedEmail;
  /** Called after the mail is deleted, before the screen closes. */
  onDeleted?(): void;
}

export function ImportMenu({ email, onDeleted }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const { imports } = useApp();
  const [isOpen, setIsOpen] = useState(false);
  const ignoreImport = useImportAction(async () => {
    setIsOpen(false);
    await imports.ignoreImport(email);
  });
  const deleteImport = useImportAction(async () => {
    await imports.deleteImport(email.id);
    onDeleted?.();
  });

  async function confirmDeletion(): Promise<void> {
    setIsOpen(false);
    const isConfirmed = await confirm({
      title: t('imports.deletion.title'),
      body: t('imports.deletion.body'),
      action: t('common.delete'),
      danger: true,
    });
    if (isConfirmed) deleteImport.run();
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('common.more')}
        busy={deleteImport.busy}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        open={isOpen}
        onClose={() => setIsOpen(false)}
        title={formatImportTitle(email, wording)}>
        <View>
          {!isDecided(email) && (
            <Row
              icon={Archive}
              title={t('imports.action.ignore')}
              detail={t('imports.action.ignoreDetail')}
              chevron={false}
              onPress={ignoreImport.run}
            />
          )}
          <Row
            icon={Trash}
            tone="danger"
            title={t('imports.action.delete')}
            chevron={false}
            onPress={confirmDeletion}
          />
        </View>
      </Sheet>
    </>
  );
}
