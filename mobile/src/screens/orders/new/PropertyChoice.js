import { useWatch } from 'react-hook-form';

import FormProperty from '../../../components/properties/FormProperty';
import PropertyLine from '../../../components/properties/PropertyLine';
import { useUser } from '../../../stores/sessionStore';

/** Names the order's property, and lets it be chosen where there is another to choose. */
export default function PropertyChoice({ fixed }) {
  const { propertyIds } = useUser();
  const propertyId = useWatch({ name: 'propertyId' });
  const isOnlyOne = propertyIds.length === 1 && propertyIds[0] === propertyId;

  if (fixed || isOnlyOne) return <PropertyLine id={propertyId} />;
  return <FormProperty name="propertyId" />;
}
