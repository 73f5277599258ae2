import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES } from '@/domain/language';
import { isWaiting, remarkOn, type Page } from '@/domain/page';
import { StatusBadge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Input } from '@/ui/Field';
import { PINNED_TEXT_SCALE, Text } from '@/ui/Text';
import { space } from '@/ui/theme';

import type { Draft } from './useDraft';

export function TextCard({ page, draft }: { page: Page; draft: Draft }): ReactNode {
  const remark = remarkOn(page);
  const origin = page.sourcePdfPage === null ? '' : ` · PDF page ${page.sourcePdfPage}`;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="capitals" tone="muted" maxFontSizeMultiplier={PINNED_TEXT_SCALE} style={styles.label}>
          {`Text · ${LANGUAGE_NAMES[page.language]}${origin}`}
        </Text>
        {draft.isEdited && <StatusBadge status="edited" />}
        {page.ocrStatus !== 'done' && <StatusBadge status={page.ocrStatus} />}
      </View>
      {remark !== null && (
        <Text
          variant="label"
          tone={page.ocrStatus === 'failed' ? 'problem' : undefined}
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          style={styles.remark}
        >
          {remark}
        </Text>
      )}
      <Input
        aria-label="Page text"
        multiline
        value={draft.text}
        onChangeText={draft.change}
        placeholder={isWaiting(page) ? 'The text will appear once the page is read.' : 'You can type the text here.'}
        style={styles.input}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tiny,
    minHeight: 40,
    paddingHorizontal: space.medium,
  },
  label: { flex: 1 },
  remark: { paddingHorizontal: space.medium },
  input: {
    flex: 1,
    marginBottom: space.small,
    paddingHorizontal: space.medium,
    paddingVertical: space.tiny,
    verticalAlign: 'top',
  },
});
