import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { enrollmentDraftForm, enrollmentForm } from '#rules/familyForms';
import { checkForm } from '#rules/fields';
import { ActionButton } from '../../../common/components/ActionButton';
import { AppText } from '../../../common/components/AppText';
import { Card } from '../../../common/components/Card';
import { DiscardGuard } from '../../../common/components/DiscardGuard';
import { FailureNotice } from '../../../common/components/Notice';
import { ScreenFrame, WaitingScreen } from '../../../common/components/ScreenFrame';
import { useRuledForm } from '../../../common/hooks/useRuledForm';
import { useTone } from '../../../common/hooks/useTone';
import { firstName } from '../../../common/utils/words';
import { COLORS, LAYOUT, SPACE } from '../../../constants/theme';
import { useEnrollmentQuery } from '../api/enrollmentApi';
import { ReadAloudButton } from '../components/ReadAloudButton';
import { STEPS } from '../components/steps';
import { useEnrollmentSaving } from '../hooks/useEnrollmentSaving';

const check = (answers) => checkForm(enrollmentForm, answers);

/** The signature is never filled in for the parent. */
const answersOf = ({ pickup_persons, consents }) =>
  enrollmentDraftForm.cast({ pickup_persons, consents });

function firstOpenStep(answers) {
  const open = Object.keys(check(answers).errors);
  return STEPS.findIndex(({ path }) => open.some((openPath) => openPath.startsWith(path)));
}

function Progress({ index }) {
  const accent = useTone();
  return (
    <View style={styles.progress}>
      {STEPS.map(({ path }, at) => (
        <View key={path} style={[styles.bar, at <= index && { backgroundColor: accent.icon }]} />
      ))}
    </View>
  );
}

function EnrollmentForm({ saved, ids, childName, centerName }) {
  const [initialValues] = useState(() => answersOf(saved));
  // A signed enrollment stays in force until its changes are signed too.
  const [keepsDrafts] = useState(!saved.status || saved.status === 'draft');
  const [index, setIndex] = useState(saved.status === 'draft' ? firstOpenStep(initialValues) : 0);
  const [isDraftLost, setIsDraftLost] = useState(false);
  const [isSigned, setIsSigned] = useState(false);
  const saving = useEnrollmentSaving(ids);
  const form = useRuledForm({ initialValues, check, onSubmit: sign });

  async function sign(answers) {
    const result = await saving.submit(answers);
    setIsSigned(!result.error);
    return result;
  }

  const keepDraft = useEffectEvent((answers) => {
    if (answers === initialValues || !keepsDrafts || form.isSubmitting || isSigned) return;
    saving.keepDraft(answers, ({ error }) => setIsDraftLost(Boolean(error)));
  });
  useEffect(() => keepDraft(form.values), [form.values]);

  const step = STEPS[index];
  const question = step.question(firstName(childName));
  const isLast = index === STEPS.length - 1;

  return (
    <ScreenFrame
      footer={
        <>
          <FailureNotice error={form.failure} />
          <View style={LAYOUT.row}>
            {index > 0 && (
              <ActionButton
                title="Previous"
                variant="outline"
                onPress={() => setIndex(index - 1)}
              />
            )}
            <ActionButton
              title={isLast ? 'Sign and submit' : 'Next'}
              busy={form.isSubmitting || isSigned}
              style={LAYOUT.fill}
              onPress={isLast ? form.submit : () => form.passes(step.path) && setIndex(index + 1)}
            />
          </View>
        </>
      }
    >
      <Progress index={index} />
      <AppText variant="note">
        Step {index + 1} of {STEPS.length} · asked once by {centerName}
      </AppText>
      <Card>
        <AppText variant="title">{question}</AppText>
        <AppText variant="note">{step.help}</AppText>
        <View style={LAYOUT.wrap}>
          <ReadAloudButton key={step.path} text={`${question} ${step.help}`} />
        </View>
      </Card>
      <step.Fields form={form} step={step} />
      <DiscardGuard hasChanges={form.isDirty && (!keepsDrafts || isDraftLost)} isSaved={isSigned} />
    </ScreenFrame>
  );
}

export function EnrollmentScreen({ route }) {
  const { childId, centerId, ...names } = route.params;
  const ids = { childId, centerId };
  const query = useEnrollmentQuery(ids);
  if (!query.data) return <WaitingScreen query={query} />;
  return <EnrollmentForm saved={query.data} ids={ids} {...names} />;
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: SPACE.xs },
  bar: { flex: 1, height: SPACE.xs, borderRadius: SPACE.xs, backgroundColor: COLORS.line },
});
