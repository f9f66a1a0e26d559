import { LIMITS } from '@lanetend/rules';

import { useI18n } from '../../../i18n';
import { FormText } from '../../forms';
import { Column } from '../../ui';
import FormOrderType from './FormOrderType';

/** What is wrong, and where. `prefix` starts each field's name; `children` go under the location. */
export default function SubjectFields({ prefix = '', children }) {
  const { t } = useI18n();
  return (
    <>
      <FormOrderType name={`${prefix}type`} />
      <Column gap="xs">
        <FormText
          name={`${prefix}location`}
          label={t('vocabulary.orderField.location')}
          placeholder={t('order.fields.locationExample')}
          icon="map-marker-outline"
          limit={LIMITS.location}
          next={`${prefix}description`}
        />
        {children}
      </Column>
      <FormText
        name={`${prefix}description`}
        label={t('vocabulary.orderField.description')}
        placeholder={t('order.fields.descriptionExample')}
        limit={LIMITS.description}
        multiline
      />
    </>
  );
}
