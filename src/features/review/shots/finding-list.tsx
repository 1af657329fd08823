import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FindingMarker, Icon, Row, spacing, Stack, Text } from '@/design';
import { getFindingLocation } from '@/features/inspections/run/finding-location';
import type { Schemas } from '@/lib/api';

/** One line for each distinct label, with the numbers of its boxes. */
export function FindingList({ photo }: { photo: Schemas['CheckPhoto'] }): ReactElement {
  const { t } = useTranslation();
  const findings = photo.findings.map((finding, index) => {
    const label = t(`inspections.findings.${finding.label}`);
    return {
      number: index + 1,
      severity: finding.severity,
      location: t(`inspections.locations.${getFindingLocation(finding)}`),
      label: finding.severity === 'minor' ? t('review.photo.minorFinding', { label }) : label,
    };
  });
  const labels = [...new Set(findings.map(({ label }) => label))];

  return (
    <Stack gap="sm" style={styles.list}>
      {labels.map((label) => {
        const group = findings.filter((finding) => finding.label === label);
        const locations = group.map(({ number, location }) => `${number}, ${location}`).join('; ');
        return (
          <Row key={label} wrap gap="xs" accessible aria-label={`${label}: ${locations}`}>
            {group.map(({ number, severity }) => (
              <FindingMarker key={number} number={number} severity={severity} />
            ))}
            <Text style={styles.label}>{label}</Text>
          </Row>
        );
      })}
      {labels.length === 0 && photo.comparisonStatus === 'passed' && (
        <Row gap="xs">
          <Icon icon={Check} size={18} color="positive" />
          <Text style={styles.label}>{t('review.photo.noFindings')}</Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1 },
  label: { flexShrink: 1, marginLeft: spacing.xs },
});
