import { EMPTY_RECORD_HISTORY, updateRecordHistory, type RecordHistory } from '@ironweek/core/records/record-history';
import { onAccountClosed } from '../store/account';
import { useEngineSelector } from '../store/account-selector';
import { getSessionSummaries } from '../store/sessions';

let history = EMPTY_RECORD_HISTORY;

onAccountClosed(() => {
  history = EMPTY_RECORD_HISTORY;
});

/** All callers share one result, which keeps its identity until a session changes. */
export function getPersonalRecords(): RecordHistory {
  history = updateRecordHistory(history, getSessionSummaries());
  return history;
}

export function usePersonalRecords(): RecordHistory {
  return useEngineSelector(getPersonalRecords);
}
