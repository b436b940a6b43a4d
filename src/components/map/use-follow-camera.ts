import { isInIceland, type Point } from '@varda/core/geo';
import { useState } from 'react';
import { useAction, type Action } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useSortOrigin } from '@/hooks/use-places';
import { usePosition } from '@/hooks/use-position';
import { useWording } from '@/hooks/use-wording';
import type { MapFocus } from '@/services/maps/focus';
import { showToast } from '@/stores/toast-store';

const POSITION_BUTTON_ZOOM = 12;

/** Follow the position, show the overview, show a fixed focus, or (null) stay where it is. */
type CameraTarget = { followZoom: number } | 'overview' | MapFocus | null;

interface Options {
  initialTarget: CameraTarget;
  /** Also shown while there is no fix in Iceland to follow. */
  overview: MapFocus;
}

export interface FollowCamera {
  focus: MapFocus | null;
  /** The fix, or null if there is none in Iceland. */
  position: Point | null;
  isFollowing: boolean;
  setTarget(target: CameraTarget): void;
  /** Requests permission if necessary, then follows the position or says why it can't. */
  followPosition: Action<[]>;
}

function isFollowTarget(target: CameraTarget): target is { followZoom: number } {
  return target !== null && target !== 'overview' && 'followZoom' in target;
}

export function useFollowCamera({ initialTarget, overview }: Options): FollowCamera {
  const app = useApp();
  const { t } = useWording();
  const { fix, permission } = usePosition();
  const [target, setTarget] = useState(initialTarget);
  const position = useSortOrigin();

  const followPosition = useAction(async () => {
    if (!permission.granted) await app.position.enableLocation();
    if (!app.position.state.getState().permission.granted) return;
    const currentFix = fix ?? (await app.position.refreshFix());
    if (!currentFix) return showToast(t('maps.noPosition'));
    if (!isInIceland(currentFix)) showToast(t('maps.outsideIceland'));
    setTarget({ followZoom: POSITION_BUTTON_ZOOM });
  });

  function resolveFocus(): MapFocus | null {
    if (target === 'overview') return overview;
    if (!isFollowTarget(target)) return target;
    if (!position) return overview;
    return { center: { lat: position.lat, lng: position.lng }, zoom: target.followZoom };
  }

  const isFollowing = isFollowTarget(target) && position !== null;
  return { focus: resolveFocus(), position, isFollowing, setTarget, followPosition };
}
