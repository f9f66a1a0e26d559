import PropertyLine from '../../../components/properties/PropertyLine';
import PropertySwitch from '../../../components/properties/PropertySwitch';
import {
  Button,
  Card,
  Column,
  EmptyState,
  FactLine,
  Pill,
  QueryList,
  Row,
  Screen,
  Text,
} from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { listRoutes } from '../../../lib/adminClient';
import { useChosenPropertyId } from '../../../stores/propertyStore';
import { useRequest } from '../../../stores/requests';
import ListHeader from '../ListHeader';

export default function RoutesScreen({ navigation }) {
  const { t } = useI18n();
  const propertyId = useChosenPropertyId();
  const query = useRequest(listRoutes, { propertyId });
  const edit = (params) => navigation.navigate('AdminRouteForm', params);

  return (
    <Screen scroll={false}>
      <QueryList
        query={query}
        header={
          <ListHeader words="admin.routes" caption={<PropertySwitch />} onAdd={() => edit()} />
        }
        renderItem={({ item }) => (
          <RouteCard
            route={item}
            namesProperty={!propertyId}
            onPress={() => edit({ id: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon="map-marker-path"
            title={t('admin.routes.none')}
            message={t('admin.routes.noneLine')}
            action={<Button label={t('admin.routes.add')} onPress={() => edit()} />}
          />
        }
      />
    </Screen>
  );
}

function RouteCard({ route, namesProperty, onPress }) {
  const { t } = useI18n();
  const { name, propertyId, weekday, assigneeName, needsAssignee, items, active } = route;
  const when = weekday
    ? t('admin.routes.everyWeek', { day: t(`admin.routes.weekdays.${weekday}`) })
    : t('admin.routes.frequencies.daily');

  return (
    <Card testID="route-row" onPress={onPress}>
      <Row wrap spread>
        <Text variant="lead" color={active ? 'text' : 'textQuiet'}>
          {name}
        </Text>
        {!active && <Pill label={t('admin.routes.paused')} />}
        {active && needsAssignee && <Pill tone="danger" label={t('admin.routes.needsAssignee')} />}
      </Row>
      <Column gap="xs">
        {namesProperty && <PropertyLine id={propertyId} />}
        <FactLine icon="calendar-sync-outline">{`${when} · ${t('admin.routes.itemCount', { count: items.length })}`}</FactLine>
        <FactLine icon="account-outline">{assigneeName}</FactLine>
      </Column>
    </Card>
  );
}
