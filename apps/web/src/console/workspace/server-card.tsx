import { serverFeaturesSchema } from '@inbox/domain';
import { Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionCard } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { CopyField } from '../../ui/forms/copy-field';
import { QueryContent } from '../../ui/query-content';
import { RowTitle } from '../../ui/table/row-title';
import { useServerFeatures } from '../data/queries';

export function ServerCard(): ReactElement {
  const { t } = useTranslation();
  const query = useServerFeatures();
  return (
    <QueryContent query={query}>
      {(features) => (
        <SectionCard title={t('server.title')} description={t('server.description')}>
          <CopyField label={t('server.address')} value={location.origin} />
          {serverFeaturesSchema.keyof().options.map((feature) => (
            <Group key={feature} wrap="nowrap" align="start">
              <RowTitle
                title={t(`server.features.${feature}.title`)}
                subtitle={features[feature] ? undefined : t(`server.features.${feature}.disabled`)}
              />
              {features[feature] ? (
                <Chip tone="success" label={t('server.on')} />
              ) : (
                <Chip tone="warning" label={t('server.off')} />
              )}
            </Group>
          ))}
        </SectionCard>
      )}
    </QueryContent>
  );
}
