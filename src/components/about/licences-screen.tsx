import { FlashList } from '@shopify/flash-list';
import { unpackJson } from '@varda/content/unpack-json';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import packedLicences from '@/constants/licences.json';
import { useWording } from '@/hooks/use-wording';

/** The output of scripts/generate-licences.ts. */
interface Licences {
  packages: { name: string; spdxId: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

export function LicencesScreen(): ReactNode {
  const { t } = useWording();
  const [licences] = useState(() => unpackJson<Licences>(packedLicences));
  // Separate from isOpen, so that the sheet keeps its content during the closing animation.
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  const selectedPackage = licences.packages[selectedIndex];

  function showLicence(index: number): void {
    setSelectedIndex(index);
    setIsOpen(true);
  }

  return (
    <Screen fill title={t('about.licences')}>
      <FlashList
        data={licences.packages}
        keyExtractor={({ name }) => name}
        renderItem={({ item, index }) => (
          <View className="px-3">
            <Row
              external
              title={item.name}
              detail={item.spdxId}
              onPress={() => showLicence(index)}
            />
          </View>
        )}
      />
      <Sheet open={isOpen} onClose={() => setIsOpen(false)} title={selectedPackage.name}>
        <Text variant="label">{selectedPackage.spdxId}</Text>
        <Text selectable variant="small">
          {selectedPackage.paragraphIndexes.map((index) => licences.paragraphs[index]).join('\n\n')}
        </Text>
      </Sheet>
    </Screen>
  );
}
