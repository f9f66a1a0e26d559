import OrderPane from './OrderPane';

export default function OrderDetailScreen({ navigation, route }) {
  return <OrderPane id={route.params.id} onBack={navigation.goBack} />;
}
