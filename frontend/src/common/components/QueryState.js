import { ActivityIndicator, StyleSheet } from 'react-native';
import { OFFLINE } from '../../api/failures';
import { SPACE } from '../../constants/theme';
import { useTone } from '../hooks/useTone';
import { EmptyView } from './EmptyView';

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={useTone().icon}
      style={styles.spinner}
    />
  );
}

/** What stands in for data that a query has not given: the spinner, or why not and a retry. */
export function QueryState({ query: { error, isFetching, refetch } }) {
  if (!error || isFetching) return <Spinner />;
  if (error.code === OFFLINE.code) {
    return (
      <EmptyView icon="cloud-offline-outline" tone="neutral" title="No connection">
        This loads by itself when you are back online.
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title="This did not load"
      action={{ title: 'Try again', onPress: refetch }}
    >
      {error.message}
    </EmptyView>
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
