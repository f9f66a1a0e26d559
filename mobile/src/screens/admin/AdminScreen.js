import { LinkRow, Notice, RowGroup, Screen, ScreenHeader } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useOnline } from '../../stores/connectionStore';

const GROUPS = [
  [
    { words: 'properties', icon: 'office-building-outline', screen: 'AdminProperties' },
    { words: 'accounts', icon: 'account-multiple-outline', screen: 'AdminAccounts' },
    { words: 'routes', icon: 'map-marker-path', screen: 'AdminRoutes' },
    { words: 'equipment', icon: 'file-cog-outline', screen: 'Equipment' },
  ],
  [
    { words: 'contract', icon: 'file-sign', screen: 'ContractForm' },
    { words: 'import', icon: 'table-arrow-up', screen: 'AdminImport' },
  ],
];

export default function AdminScreen({ navigation }) {
  const { t } = useI18n();
  const online = useOnline();

  return (
    <Screen header={<ScreenHeader title={t('admin.title')} onBack={navigation.goBack} />}>
      {!online && <Notice tone="warning" message={t('admin.offline')} />}
      {GROUPS.map((links) => (
        <RowGroup key={links[0].screen}>
          {links.map(({ words, icon, screen }) => (
            <LinkRow
              key={screen}
              testID={`admin-${words}`}
              icon={icon}
              label={t(`admin.${words}.title`)}
              hint={t(`admin.${words}.hint`)}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}
