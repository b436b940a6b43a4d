import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { IMAGE_FAILURE_TEXTS } from '@/constants/image-failure-texts';
import type { FailureTexts } from '@/lib/failure-text';
import { report } from '@/lib/report';
import { useAction, type Action } from './use-action';
import { useApp } from './use-app';

/** Resolves with the URI of a temporary image, or with undefined if the user cancels. */
export type ImageSource = () => Promise<string | undefined>;

interface IdentifyFlow {
  /** The capture that is being identified, or whose request failed. */
  captureId: string | null;
  /** Acquires and downscales an image, then runs `request`. */
  capture: Action<[ImageSource]>;
  request: Action<[captureId: string]>;
  discardCapture(): void;
}

const FAILURE_TEXTS: FailureTexts = {
  ...IMAGE_FAILURE_TEXTS,
  server_error: 'camera.failure.general',
  daily_limit: 'camera.failure.dailyLimit',
};

/** Opens the result on success. Unmounting cancels the request and deletes an unidentified image. */
export function useIdentify(): IdentifyFlow {
  const { journal } = useApp();
  const [captureId, setCaptureId] = useState<string | null>(null);
  const controllerRef = useRef(new AbortController());

  useEffect(() => () => controllerRef.current.abort(), []);
  useEffect(() => {
    if (captureId) return () => void journal.releaseCapture(captureId).catch(report);
  }, [journal, captureId]);

  async function requestIdentification(id: string): Promise<void> {
    const { signal } = controllerRef.current;
    try {
      await journal.identifyCapture(id, signal);
    } catch (error) {
      if (!signal.aborted) throw error;
    }
    if (signal.aborted) return;
    router.push(`/journal/${id}`);
    setCaptureId(null);
  }
  const request = useAction(requestIdentification, { inline: true, failures: FAILURE_TEXTS });

  async function captureImage(acquireImage: ImageSource): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const sourceUri = await acquireImage();
    if (!sourceUri) return;

    const id = await journal.createCapture(sourceUri);
    if (signal.aborted) return journal.releaseCapture(id);
    setCaptureId(id);
    request.run(id);
  }

  return {
    captureId,
    capture: useAction(captureImage, { failures: FAILURE_TEXTS }),
    request,
    discardCapture() {
      controllerRef.current.abort();
      setCaptureId(null);
    },
  };
}
