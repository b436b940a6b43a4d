import { CircleLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { Asset } from 'expo-asset';
import {
  memo,
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { report } from '@/lib/report';
import { HITBOX_SIZE, type MapLayer, type MapSource, type MapViewProps } from './map-provider';

const HITBOX = { width: HITBOX_SIZE, height: HITBOX_SIZE };

interface Props {
  source: MapSource;
  belowLayerId?: string;
  maxZoom?: number;
  onPress?: MapViewProps['onPress'];
}

/** Converts `layout` and `paint` to the library's style prop, which has camelCase keys. */
function toLayerStyle({ layout, paint }: MapLayer): object {
  const entries = Object.entries({ ...layout, ...paint }).map(([key, value]) => [
    key.replace(/-([a-z])/g, (_match, letter: string) => letter.toUpperCase()),
    value,
  ]);
  return Object.fromEntries(entries);
}

/** Returns the file URL of `asset`. In a release build, `loadAsync` reads it from the app package. */
function useAssetUrl(asset: number | undefined): string | undefined {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    if (!asset) return;
    Asset.loadAsync(asset).then(([{ localUri }]) => setUrl(localUri ?? undefined), report);
  }, [asset]);
  return url;
}

/** Memoized because ShapeSource serializes its whole `shape` on every render. */
export const PhoneMapSource = memo(function PhoneMapSource({
  source,
  belowLayerId,
  maxZoom,
  onPress,
}: Props): ReactNode {
  const assetUrl = useAssetUrl(source.asset);
  // The native source keeps its first `shape` across style changes, so it is mounted with `url` only.
  if (source.asset && !assetUrl) return null;

  function renderLayer(layer: MapLayer): ReactElement {
    const props = {
      id: layer.id,
      filter: layer.filter as ComponentProps<typeof LineLayer>['filter'],
      minZoomLevel: layer.minzoom,
      maxZoomLevel: maxZoom,
      belowLayerID: belowLayerId,
      style: toLayerStyle(layer),
    };
    if (layer.type === 'circle') return <CircleLayer key={layer.id} {...props} />;
    if (layer.type === 'line') return <LineLayer key={layer.id} {...props} />;
    return <SymbolLayer key={layer.id} {...props} />;
  }

  return (
    <ShapeSource
      id={source.id}
      url={assetUrl}
      shape={assetUrl ? undefined : source.data}
      cluster={source.cluster !== undefined}
      clusterRadius={source.cluster?.radius}
      clusterMaxZoomLevel={source.cluster?.maxZoom}
      hitbox={HITBOX}
      onPress={
        onPress &&
        (({ coordinates, features }) =>
          onPress({ lat: coordinates.latitude, lng: coordinates.longitude }, features))
      }>
      {source.layers.map(renderLayer)}
    </ShapeSource>
  );
});
