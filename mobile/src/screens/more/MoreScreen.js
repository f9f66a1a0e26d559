import SignOutButton from '../../components/drafts/SignOutButton';
import { LinkRow, RowGroup, Screen, ScreenHeader } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useUser } from '../../stores/sessionStore';
import InsecureNotice from '../account/InsecureNotice';
import PreferencesCard from './PreferencesCard';
import ProfileCard from './ProfileCard';

/** `links` are the rows that the route files declare for this user. */
export default function MoreScreen({ navigation, links }) {
  const { t } = useI18n();
  const user = useUser();

  return (
    <Screen
      header={<ScreenHeader caption={t('common.appName')} title={t('vocabulary.tab.more')} />}
    >
      <ProfileCard user={user} />
      <InsecureNotice />
      <RowGroup>
        {links.map((link) => (
          <RouteLink key={link.name} {...link} onPress={() => navigation.navigate(link.name)} />
        ))}
      </RowGroup>
      <PreferencesCard />
      <RowGroup>
        <LinkRow
          icon="lock-outline"
          label={t('account.changePassword.title')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}

function RouteLink({ icon, label, useCount = () => 0, onPress }) {
  const { t } = useI18n();
  return <LinkRow icon={icon} label={t(label)} count={useCount()} onPress={onPress} />;
}
