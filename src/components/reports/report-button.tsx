import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { useSignInGate } from '@/hooks/use-sign-in-gate';
import { ReportSheet, type ReportTarget } from './report-sheet';

export function ReportButton(target: ReportTarget): ReactNode {
  const requireSignIn = useSignInGate();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Flag}
        tone="muted"
        label={target.title}
        onPress={() => requireSignIn(() => setIsOpen(true))}
      />
      <ReportSheet {...target} open={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
