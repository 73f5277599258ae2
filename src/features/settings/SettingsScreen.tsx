import { useMemo, type ReactNode } from 'react';

import { LANGUAGE_NAMES } from '@/domain/language';
import type { Settings } from '@/domain/settings';
import { formatBytes } from '@/domain/wording';
import { ChoiceChips } from '@/ui/ChoiceChips';
import { Header } from '@/ui/Header';
import { IconTile, type IconName } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { RowGroup } from '@/ui/RowGroup';
import { Screen, ScrollingSections } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useToasts } from '@/ui/Toast';
import { storageUsed } from '@/work/housekeeping';
import { useSettings } from '@/work/queries';
import { useStored } from '@/work/useStored';
import { useWorkspace } from '@/work/WorkspaceContext';

import { About } from './About';

interface SettingProps<Name extends keyof Settings> {
  settings: Settings;
  name: Name;
  icon: IconName;
  title: string;
  detail: string;
  choices: Record<Settings[Name], string>;
}

function Setting<Name extends keyof Settings>({
  settings,
  name,
  icon,
  title,
  detail,
  choices,
}: SettingProps<Name>): ReactNode {
  const { store } = useWorkspace();
  const { attempt } = useToasts();
  return (
    <>
      <Row leading={<IconTile name={icon} size="small" tone="well" />} title={title} detail={detail} />
      <ChoiceChips
        label={title}
        choices={choices}
        value={settings[name]}
        onChange={(value) => attempt("The setting couldn't be saved", () => store.settings.update({ [name]: value }))}
      />
    </>
  );
}

function StorageUsed(): ReactNode {
  const workspace = useWorkspace();
  // Measured once a visit, because it walks every file.
  const bytes = useStored(
    useMemo(() => ({ load: () => storageUsed(workspace), isAffectedBy: () => false }), [workspace]),
  );
  return (
    <Row
      leading={<IconTile name="hard-drive" size="small" tone="well" />}
      title="Storage used"
      trailing={<Text tone="muted">{bytes === undefined ? 'Counting…' : formatBytes(bytes)}</Text>}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const settings = useSettings();
  return (
    <Screen>
      <Header title="Settings" />
      {settings && (
        <ScrollingSections>
          <RowGroup heading="Scanning">
            <Setting
              settings={settings}
              name="defaultLanguage"
              icon="globe"
              title="Default script language"
              detail="Labels new pages and their PDFs"
              choices={LANGUAGE_NAMES}
            />
          </RowGroup>
          <RowGroup heading="Export">
            <Setting
              settings={settings}
              name="pageSize"
              icon="file"
              title="PDF page size"
              detail="Original keeps each page's own shape"
              choices={{ original: 'Original', a4: 'A4' }}
            />
            <Setting
              settings={settings}
              name="jpegQuality"
              icon="image"
              title="JPEG quality"
              detail="Lower makes smaller PDFs. Your saved pages keep their quality."
              choices={{ low: 'Low', medium: 'Medium', high: 'High' }}
            />
          </RowGroup>
          <RowGroup heading="Storage">
            <StorageUsed />
          </RowGroup>
          <About />
        </ScrollingSections>
      )}
    </Screen>
  );
}
