import { phrase, REFUSALS } from '@lanetend/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import DispatchPanel from '../../../components/staff/DispatchPanel';
import { Button, FactLine, IconButton, MenuPanel, Row } from '../../../components/ui';
import { useI18n } from '../../../i18n';
import { useOnline } from '../../../stores/connectionStore';
import { useUser } from '../../../stores/sessionStore';
import { height, space } from '../../../theme';
import { isDestructive, lookOf } from './actionLooks';
import { stepsFor } from './steps';
import useTakeStep from './useTakeStep';

/** Under the thumb: an order's next step as one large button, and the rest in a menu. */
export default function StepBar({ order }) {
  const { t, locale } = useI18n();
  const { next, isOnward, beside, others } = stepsFor(order, useUser(), useOnline());
  const [menuOpen, setMenuOpen] = useState(false);
  const [dispatched, setDispatched] = useState(null);
  const take = useTakeStep(order, () => setDispatched([order]));

  const whyNot = ({ blockedBy: code }) =>
    code && (REFUSALS[code] ? phrase(REFUSALS[code], locale) : t(`order.blocked.${code}`));

  const controlOf = (step) => ({
    label: t(`vocabulary.action.${step.name}`),
    icon: lookOf(step.name).icon,
    disabled: Boolean(step.blockedBy),
    onPress: () => take(step),
    testID: `step-${step.name}`,
  });

  const menuItemOf = (step) => ({
    ...controlOf(step),
    hint: whyNot(step),
    color: isDestructive(step.name) ? 'danger' : undefined,
  });

  return (
    <>
      {next.blockedBy && <FactLine icon="information-outline">{whyNot(next)}</FactLine>}
      <Row style={styles.bar}>
        {others.length > 0 && (
          <IconButton
            icon="dots-horizontal"
            label={t('order.moreSteps')}
            onPress={() => setMenuOpen(true)}
            testID="more-steps"
            style={styles.more}
          />
        )}
        <Row fill wrap>
          {beside && (
            <Button
              {...controlOf(beside)}
              icon={undefined}
              size="large"
              variant="quiet"
              style={styles.beside}
            />
          )}
          <Button
            key={next.name}
            {...controlOf(next)}
            size="large"
            variant={isOnward ? 'filled' : 'quiet'}
            style={styles.next}
          />
        </Row>
      </Row>
      {menuOpen && (
        <MenuPanel
          title={t('order.moreSteps')}
          items={others.map(menuItemOf)}
          onClose={() => setMenuOpen(false)}
        />
      )}
      {dispatched && <DispatchPanel orders={dispatched} onClose={() => setDispatched(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'stretch' },
  more: { width: height.large },
  beside: { flexGrow: 1, paddingHorizontal: space.lg },
  next: { flexGrow: 6, paddingHorizontal: space.md },
});
