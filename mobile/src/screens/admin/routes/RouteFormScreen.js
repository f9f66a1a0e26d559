import { LIMITS, ROUTE_FREQUENCIES, routeInput } from '@lanetend/rules';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import EditPage from '../../../components/admin/EditPage';
import {
  Form,
  FormChoice,
  FormFlag,
  FormText,
  LeaveGuard,
  SubmitButton,
} from '../../../components/forms';
import FormProperty from '../../../components/properties/FormProperty';
import PropertyLine from '../../../components/properties/PropertyLine';
import { Screen, Text } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { fetchRoute, saveRoute } from '../../../lib/adminClient';
import { useChosenPropertyId } from '../../../stores/propertyStore';
import useRecordForm from '../useRecordForm';
import FormInspector from './FormInspector';
import RouteItems, { BLANK_ITEM } from './RouteItems';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const BLANK = {
  name: '',
  frequency: 'daily',
  weekday: null,
  assigneeId: null,
  items: [BLANK_ITEM],
};

/** Enter in the last item starts another, which may well stay blank. */
function withoutBlankEnd(route) {
  const last = route.items.findLastIndex(({ name, equipmentId }) => name.trim() || equipmentId);
  return { ...route, items: route.items.slice(0, Math.max(last, 0) + 1) };
}

export default function RouteFormScreen() {
  return <EditPage words="admin.routes" fetchRecord={fetchRoute} editor={RouteForm} />;
}

function RouteForm({ saved, header }) {
  const { t, optionsOf } = useI18n();
  const navigation = useNavigation();
  const form = useRecordForm({
    schema: routeInput,
    saved,
    blank: { ...BLANK, propertyId: useChosenPropertyId() },
    toInput: withoutBlankEnd,
    save: saveRoute,
    onSaved: () => navigation.isFocused() && navigation.goBack(),
  });
  const { control, getValues, setValue } = form;
  const [propertyId, frequency] = useWatch({ control, name: ['propertyId', 'frequency'] });

  // People and equipment do not carry over to another property.
  useEffect(() => {
    if (saved) return;
    setValue('assigneeId', null);
    getValues('items').forEach((_item, index) => setValue(`items.${index}.equipmentId`, null));
  }, [getValues, propertyId, saved, setValue]);

  return (
    <Form form={form}>
      <Screen header={header} footer={<SubmitButton label={t('common.save')} />}>
        {saved ? <PropertyLine id={propertyId} /> : <FormProperty name="propertyId" />}
        <FormText name="name" label={t('admin.routes.name')} limit={LIMITS.name} />
        <FormChoice
          name="frequency"
          label={t('admin.routes.frequency')}
          options={optionsOf('admin.routes.frequencies', ROUTE_FREQUENCIES)}
          segments
        />
        {frequency === 'weekly' && (
          <FormChoice
            name="weekday"
            label={t('admin.routes.weekday')}
            options={optionsOf('admin.routes.weekdays', WEEKDAYS)}
          />
        )}
        <FormInspector propertyId={propertyId} saved={saved} />
        {saved && (
          <FormFlag
            name="active"
            label={t('admin.routes.active')}
            hint={t('admin.routes.activeHint')}
          />
        )}
        <RouteItems propertyId={propertyId} />
        {saved && <Text color="textQuiet">{t('admin.routes.fromNextTask')}</Text>}
        <LeaveGuard />
      </Screen>
    </Form>
  );
}
