import { useNavigation } from '@react-navigation/native';

import { useImportDraft } from '../../hooks';
import { ROUTE } from '../../navigation/routes';

/** Returns a function that opens the problem rows of the source `sourceName` at one `kind`. */
export const useIssuesPage = sourceName => {
  const navigation = useNavigation();
  const { setIssueReport } = useImportDraft();
  return (issueGroups, kind) => {
    setIssueReport({ sourceName, issueGroups });
    navigation.navigate(ROUTE.IMPORT_ISSUES, { kind });
  };
};
