import { useState } from 'react';

import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/ListCard';
import { ModalSheet } from '@/components/ModalSheet';

import { LinkRow } from './SettingsRows';
import licenses from '../../../../assets/fonts/licenses.json';

export function FontLicenses() {
  const [openLicense, setOpenLicense] = useState<(typeof licenses)[number] | null>(null);
  return (
    <>
      <ListCard>
        {licenses.map((license) => (
          <LinkRow
            key={license.font}
            icon="format-font"
            label={license.font}
            value={license.name}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </ListCard>
      {openLicense && (
        <ModalSheet title={openLicense.font} onClose={() => setOpenLicense(null)}>
          <AppText variant="caption">{openLicense.text}</AppText>
        </ModalSheet>
      )}
    </>
  );
}
