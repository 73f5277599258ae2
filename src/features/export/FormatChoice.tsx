import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ExportFormat } from '@/domain/services';
import { Icon, IconTile } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const FORMATS = [
  {
    format: 'pdf',
    icon: 'file-text',
    title: 'Searchable PDF',
    detail: 'The pages as scanned, with text you can find and copy',
  },
  { format: 'txt', icon: 'align-left', title: 'Plain text', detail: 'Only the words, as a .txt file' },
] as const;

export function FormatChoice({
  value,
  onChange,
}: {
  value: ExportFormat;
  onChange(format: ExportFormat): void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Format" style={styles.formats}>
      {FORMATS.map(({ format, icon, title, detail }) => {
        const isChosen = format === value;
        const tone = isChosen ? 'tint' : 'well';
        return (
          <Touchable
            key={format}
            role="radio"
            aria-label={title}
            accessibilityHint={detail}
            aria-checked={isChosen}
            onPress={() => onChange(format)}
            style={[styles.format, isChosen && styles.chosen]}
          >
            <Row
              leading={<IconTile name={icon} tone={tone} />}
              title={title}
              detail={detail}
              trailing={<Icon name={isChosen ? 'check-circle' : 'circle'} tone={tone} />}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  formats: { gap: space.small },
  format: { padding: space.medium, borderRadius: radius.card, borderWidth: 1.5, borderColor: colours.rule },
  chosen: { borderColor: colours.accent.fill },
}));
