import { LIMITS, ORDER_TYPES } from '@lanetend/rules';

import { useI18n } from '../../../i18n';
import { FormChoice, FormText } from '../../forms';
import { Column } from '../../ui';

/** What is wrong, and where. `prefix` starts each field's name; `children` go under the location. */
export default function SubjectFields({ prefix = '', children }) {
  const { t, optionsOf } = useI18n();
  return (
    <>
      <FormChoice
        name={`${prefix}type`}
        label={t('vocabulary.orderField.type')}
        options={optionsOf('vocabulary.trade', ORDER_TYPES)}
      />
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
