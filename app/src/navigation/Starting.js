import { StyleSheet, View } from 'react-native';
import { useSignOutMutation } from '../api/auth';
import { Button } from '../components/Button';
import { QueryState } from '../components/QueryState';
import { Spinner } from '../components/Spinner';
import { colors } from '../styles/theme';

const spinner = <Spinner />;

/** Fills the window until `query` has told us who is signed in. */
export function Starting({ query }) {
  const [signOut] = useSignOutMutation();
  return (
    <View role="main" style={styles.page}>
      {query ? (
        <QueryState query={query} loading={spinner}>
          {() => spinner}
        </QueryState>
      ) : (
        spinner
      )}
      {query?.isError && <Button kind="link" title="Sign out" onPress={signOut} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
});
