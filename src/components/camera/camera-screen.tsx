import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/screen';
import { SignInPrompt } from '@/components/sign-in/sign-in-prompt';
import { useIdentify } from '@/hooks/use-identify';
import { useUser } from '@/hooks/use-user';
import { useWording } from '@/hooks/use-wording';
import { CaptureReview } from './capture-review';
import { Viewfinder } from './viewfinder';

function CameraSteps(): ReactNode {
  const { captureId, capture, request, discardCapture } = useIdentify();
  if (!captureId) return <Viewfinder capture={capture} />;
  return (
    <CaptureReview
      captureId={captureId}
      failure={request.failure}
      onRetry={() => request.run(captureId)}
      onDiscard={discardCapture}
    />
  );
}

export function CameraScreen(): ReactNode {
  const { t } = useWording();
  const user = useUser();
  if (user) return <CameraSteps key={user.id} />;
  return (
    <Screen title={t('camera.title')}>
      <SignInPrompt icon={Camera} title={t('camera.signIn')} body={t('camera.intro')} />
    </Screen>
  );
}
