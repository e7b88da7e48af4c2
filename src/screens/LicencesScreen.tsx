import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { FormScreen } from '@/components/ui/FormScreen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { LICENCES, type LicenceNotice } from '@/licences/licences';

interface LicenceEntry {
  name: string;
  licence: string;
  text: string;
}

function listEntries(notices: readonly LicenceNotice[]): LicenceEntry[] {
  return notices
    .flatMap(({ names, licence, text }) => names.map((name) => ({ name, licence, text })))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
}

export function LicencesScreen(): ReactElement {
  const { t } = useLingui();
  const [openEntry, setOpenEntry] = useState<LicenceEntry | null>(null);

  function renderRows(notices: readonly LicenceNotice[]): ReactElement[] {
    return listEntries(notices).map((entry) => (
      <SettingsRow
        key={entry.name}
        label={entry.name}
        description={entry.licence}
        onPress={() => setOpenEntry(entry)}
      />
    ));
  }

  return (
    <FormScreen title={t`Licences`}>
      <Text tone="secondary" className="px-2">
        {t`Hortai is built with open-source fonts and libraries. Thank you to their authors.`}
      </Text>
      <SettingsGroup title={t`Fonts`}>{renderRows(LICENCES.fonts)}</SettingsGroup>
      <SettingsGroup title={t`Libraries`}>{renderRows(LICENCES.libraries)}</SettingsGroup>
      {openEntry && (
        <Sheet title={openEntry.name} onClose={() => setOpenEntry(null)}>
          <Text selectable size="small" tone="body">
            {openEntry.text}
          </Text>
        </Sheet>
      )}
    </FormScreen>
  );
}
