import { useState } from 'react';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { FailureNotice, Notice } from '../../../common/components/Notice';
import { PopupSheet } from '../../../common/components/PopupSheet';
import { QueryState } from '../../../common/components/QueryState';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { useSteadyHandler } from '../../../common/hooks/useSteadyHandler';
import { useCenterQuery } from '../../centers/api/centersApi';
import { hoursOf } from '../../centers/choice';
import { ChildChips, DateStrip, KindOfCare } from '../../centers/components/ChoiceControls';
import { useChildrenQuery } from '../../children/api/childrenApi';
import { Alternatives, OTHERS_TITLE } from '../components/Alternatives';
import { BookFooter } from '../components/BookFooter';
import { PriceAdvice } from '../components/PriceAdvice';
import { QuoteCard } from '../components/QuoteCard';
import { TimeGrid } from '../components/TimeGrid';
import { useBookingDraft } from '../hooks/useBookingDraft';
import { useHold } from '../hooks/useHold';

const LOADING_NEXT_DAY = { opacity: 0.4, pointerEvents: 'none' };

function BookingForm({ navigation, center, family, start }) {
  const [leftCheckoutId, setLeftCheckoutId] = useState(null);
  const [wanted, setWanted] = useState(null);
  const draft = useBookingDraft({ center, family, start, leftCheckoutId });
  const { choice, chosen, plan, isCurrent, replacedBy } = draft;
  const { hold, error, clearError } = useHold(goToPay);

  const slot = plan?.slotOf(choice);
  const quoted = plan && (plan.refusal ? { refusal: plan.refusal } : plan.check(slot));
  const requestFor = (hours) => ({
    center_id: center.id,
    child_ids: choice.child_ids,
    date: choice.date,
    ...hours,
  });

  function goToPay(checkoutId) {
    setWanted(null);
    setLeftCheckoutId(checkoutId);
    navigation.navigate('Pay', { checkoutId });
  }

  const change = useSteadyHandler((changed) => {
    if (error) clearError();
    draft.change(changed);
  });

  function holdChoice() {
    const request = requestFor(slot);
    return hold({
      ...request,
      expected_price_cents: quoted.price_cents,
      replaces: replacedBy(request),
    });
  }

  // A full day is asked for as chosen, since another day or center opens at its own time.
  const asChosen = requestFor(hoursOf(choice));
  const othersFor = (request) => (
    <Alternatives wanted={request} replacedBy={replacedBy} onHeld={goToPay} />
  );

  const footer =
    family.length === 0 ? (
      <ActionButton
        title="Add your child"
        icon="add"
        onPress={() => navigation.navigate('ChildForm')}
      />
    ) : (
      <>
        <FailureNotice error={error} />
        {quoted?.seats && <PriceAdvice plan={plan} slot={slot} quoted={quoted} onChange={change} />}
        <BookFooter
          quoted={isCurrent ? quoted : null}
          onContinue={holdChoice}
          onSeeOthers={!plan?.refusal && (() => setWanted(asChosen))}
        />
      </>
    );

  return (
    <ScreenFrame footer={footer}>
      <Card>
        <AppText variant="heading">{center.name}</AppText>
        {family.length > 0 && (
          <ChildChips family={family} chosenIds={choice.child_ids} onChange={change} />
        )}
        <DateStrip today={center.today} date={choice.date} center={center} onChange={change} />
        <KindOfCare isFullDay={choice.full_day} onChange={change} />
      </Card>
      {family.length === 0 && (
        <Notice title="Who is the care for?">
          Add your child to see the spots and the price for their age. What you chose here is kept.
        </Notice>
      )}
      {family.length > 0 && !plan && <QueryState query={draft.query} />}
      {plan && !plan.refusal && (
        <Card style={!isCurrent && LOADING_NEXT_DAY}>
          <TimeGrid
            plan={plan}
            slot={slot}
            isBookable={!quoted.refusal}
            childCount={chosen.length}
            onChange={change}
            onWanted={(hours) => setWanted(requestFor(hours))}
          />
        </Card>
      )}
      {plan?.refusal && <Card title={OTHERS_TITLE}>{othersFor(asChosen)}</Card>}
      {quoted?.seats && <QuoteCard slot={slot} quoted={quoted} chosen={chosen} />}
      {wanted && (
        <PopupSheet title={OTHERS_TITLE} onClose={() => setWanted(null)}>
          {othersFor(wanted)}
        </PopupSheet>
      )}
    </ScreenFrame>
  );
}

/** Takes `centerId`, and may take `start`, the parts of a choice that differ from Home's. */
export function BookScreen({ navigation, route }) {
  const center = useCenterQuery(route.params.centerId);
  const children = useChildrenQuery();
  if (!center.data || center.error?.status === 404) return <WaitingScreen query={center} />;
  if (!children.data) return <WaitingScreen query={children} />;
  return (
    <BookingForm
      navigation={navigation}
      center={center.data}
      family={children.data}
      start={route.params.start}
    />
  );
}
