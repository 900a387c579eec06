import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a screen is left with unsaved changes, and leaves it once `isSaved`. */
export function DiscardGuard({ hasChanges, isSaved = false }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(hasChanges && !isSaved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!leaving) return null;
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you entered here has not been saved."
      confirmTitle="Discard"
      keepTitle="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
