import { Column, EmptyState } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import OrderPane from '../detail/OrderPane';
import useSideBySide from './useSideBySide';

/** The order in the pool's address. On a screen that has become narrow it stands in for the list. */
export default function OpenOrder({ route, navigation }) {
  const { t } = useI18n();
  const sideBySide = useSideBySide();
  const id = route.params?.order;

  if (id) {
    const backToList = () => navigation.setParams({ order: undefined });
    return <OrderPane key={id} id={id} onBack={sideBySide ? undefined : backToList} />;
  }
  return (
    sideBySide && (
      <Column padded>
        <EmptyState
          icon="clipboard-text-outline"
          title={t('pool.pane.title')}
          message={t('pool.pane.line')}
        />
      </Column>
    )
  );
}
