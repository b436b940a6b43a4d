import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/hooks/use-online';

interface Props {
  url: string;
  /** Shown while `url` is loading, and if it fails, as it does offline unless it is cached. */
  thumbnailUrl?: string;
  label: string;
  contentFit?: ImageContentFit;
  /** Renders above the photo. `isUnavailable` is true if every URL failed to load. */
  children?(isUnavailable: boolean): ReactNode;
}

/** Fills its parent. */
export function RemotePhoto({ url, thumbnailUrl, label, contentFit, children }: Props): ReactNode {
  const online = useOnline();
  const [hasFailedByUrl, setHasFailedByUrl] = useState<Record<string, boolean>>({});
  const layerUrls = thumbnailUrl ? [thumbnailUrl, url] : [url];
  const setHasFailed = (layerUrl: string, hasFailed: boolean): void =>
    setHasFailedByUrl((previous) => ({ ...previous, [layerUrl]: hasFailed }));

  return (
    <>
      {layerUrls.map((layerUrl) => (
        <Image
          // Remounting retries a failed load when connectivity changes.
          key={`${layerUrl}:${online}`}
          source={layerUrl}
          accessible={layerUrl === url}
          accessibilityLabel={layerUrl === url ? label : ''}
          contentFit={contentFit}
          onLoad={() => setHasFailed(layerUrl, false)}
          onError={() => setHasFailed(layerUrl, true)}
          style={[StyleSheet.absoluteFill, { opacity: hasFailedByUrl[layerUrl] ? 0 : 1 }]}
        />
      ))}
      {children?.(layerUrls.every((layerUrl) => hasFailedByUrl[layerUrl]))}
    </>
  );
}
