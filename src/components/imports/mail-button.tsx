import type { ImportDetail } from '@varda/core/imports/imported-email';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useWording } from '@/hooks/use-wording';
import { MailText } from './mail-text';

/** Shows the mail in a sheet, so that the form behind it keeps its input. */
export function MailButton({ email }: { email: ImportDetail }): ReactNode {
  const { t } = useWording();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <IconButton icon={MailOpen} label={t('imports.action.read')} onPress={openSheet} />
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={t('imports.email')}>
        <MailText email={email} />
      </Sheet>
    </>
  );
}
