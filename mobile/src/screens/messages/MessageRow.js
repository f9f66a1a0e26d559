import { useNavigation } from '@react-navigation/native';

import PropertyLine from '../../components/properties/PropertyLine';
import { Card, Icon, Pill, Row, Text } from '../../components/ui';
import { useI18n } from '../../i18n';
import { useProperties } from '../../stores/propertyStore';
import { linkOf, lookOf } from '../../utils/messages';
import { preventHyphenBreaks } from '../../utils/preventHyphenBreaks';

export default function MessageRow({ message, isNew }) {
  const { t, formatInstant } = useI18n();
  const navigation = useNavigation();
  const hasSeveralProperties = useProperties().length > 1;
  const { icon, tone } = lookOf(message);
  const { screen, params } = linkOf(message);

  return (
    <Card testID="message" onPress={() => navigation.navigate(screen, params)}>
      <Row spread wrap>
        <Row>
          <Icon name={icon} color={tone} />
          <Text variant="note" color="caption">
            {formatInstant(message.at)}
          </Text>
        </Row>
        {isNew && <Pill tone="active" label={t('messages.new')} />}
      </Row>
      <Text variant="lead">{preventHyphenBreaks(message.title)}</Text>
      <Text color="textQuiet">{message.body}</Text>
      {hasSeveralProperties && <PropertyLine id={message.propertyId} />}
    </Card>
  );
}
