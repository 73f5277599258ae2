import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { LANGUAGE_NAMES, type Language } from '@/domain/language';
import { parsePageRange } from '@/domain/pageNumbers';
import { MOST_PAGES_PER_SESSION, roomIn } from '@/domain/session';
import { countOf } from '@/domain/wording';
import { Button } from '@/ui/Button';
import { ChoiceChips } from '@/ui/ChoiceChips';
import { Field, FieldError } from '@/ui/Field';
import { Header } from '@/ui/Header';
import { IconTile } from '@/ui/Icon';
import { ProgressBar } from '@/ui/ProgressBar';
import { RowGroup } from '@/ui/RowGroup';
import { ActionBar, Screen, ScrollingSections } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { useSettings } from '@/work/queries';

import { useImport } from './useImport';
import { usePickedPdf, type PickedPdf } from './usePickPdf';

function ImportForm({ pdf, session, defaultLanguage }: PickedPdf & { defaultLanguage: Language }): ReactNode {
  const styles = useStyles();
  const [from, setFrom] = useState('1');
  const [to, setTo] = useState(String(pdf.pageCount));
  const [language, setLanguage] = useState(defaultLanguage);
  const { progress, start, cancel } = useImport(pdf, session?.id);
  const room = session ? roomIn(session) : MOST_PAGES_PER_SESSION;
  const range = parsePageRange({ from, to }, { lastPage: pdf.pageCount, room });
  const numberField = {
    grows: true,
    inputMode: 'numeric',
    selectTextOnFocus: true,
    readOnly: progress !== null,
  } as const;

  return (
    <Screen>
      <Header title="Import PDF" />
      <ScrollingSections>
        <View style={styles.file}>
          <IconTile name="file-text" tone="accent" />
          <View style={styles.fileWords}>
            <Text variant="userTitle" numberOfLines={2}>
              {pdf.name}
            </Text>
            <Text variant="caption" tone="tint">
              {countOf(pdf.pageCount, 'page')}
            </Text>
          </View>
        </View>
        <RowGroup heading="Pages">
          <>
            <View style={styles.range}>
              <Field label="From" value={from} onChangeText={setFrom} {...numberField} />
              <Field label="To" value={to} onChangeText={setTo} {...numberField} />
            </View>
            <FieldError error={range.error} />
          </>
        </RowGroup>
        <RowGroup heading="Script language">
          <ChoiceChips
            label="Script language"
            choices={LANGUAGE_NAMES}
            value={language}
            onChange={setLanguage}
            disabled={progress !== null}
          />
        </RowGroup>
      </ScrollingSections>
      {progress ? (
        <ActionBar
          status={
            <ProgressBar
              label={`Imported ${progress.imported} of ${progress.total}`}
              progress={progress.imported / progress.total}
            />
          }
        >
          <Button grows kind="secondary" label="Cancel" onPress={cancel} />
        </ActionBar>
      ) : (
        <ActionBar>
          <Button grows label="Process" onPress={() => range.value && start(range.value, language)} />
        </ActionBar>
      )}
    </Screen>
  );
}

export function PdfImportScreen(): ReactNode {
  const picked = usePickedPdf();
  const settings = useSettings();
  if (!picked) return <Redirect href="/" />;
  return settings ? <ImportForm {...picked} defaultLanguage={settings.defaultLanguage} /> : <Screen />;
}

const useStyles = themedStyles((colours) => ({
  file: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.gutter,
    borderRadius: radius.panel,
    backgroundColor: colours.tint.fill,
  },
  fileWords: { flex: 1 },
  range: { flexDirection: 'row', gap: space.medium },
}));
