import type { Client } from '@ironweek/core/coach/clients';
import { VIEW_SCOPES } from '@ironweek/core/coach/links';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ClientGate } from '../../components/coach/client/ClientGate';
import { ClientInjuriesSection } from '../../components/coach/client/ClientInjuriesSection';
import { ClientMenu } from '../../components/coach/client/ClientMenu';
import { ClientMetricsSection } from '../../components/coach/client/ClientMetricsSection';
import { ClientNutritionSection } from '../../components/coach/client/ClientNutritionSection';
import { ClientTrainingSection } from '../../components/coach/client/ClientTrainingSection';
import { NotSharedState } from '../../components/coach/client/NotSharedState';
import { BackHeader } from '../../components/common/BackHeader';
import { Button } from '../../components/common/Button';
import { Screen } from '../../components/common/Screen';
import { SectionTabs } from '../../components/common/SectionTabs';
import { useRefreshControl } from '../../components/common/use-refresh-control';
import { formatInstantDate } from '../../locales/date-formats';
import type { ScreenProps } from '../../navigation/param-lists';
import { reloadClientData } from '../../services/api/coach-client-data';
import { spacing } from '../../theme/tokens';

const SECTION_COMPONENTS = {
  view_workouts: ClientTrainingSection,
  view_metrics: ClientMetricsSection,
  view_injuries: ClientInjuriesSection,
  view_nutrition: ClientNutritionSection,
};

/** Only the selected section is mounted, so the client's "last viewed" times name what the coach opened. */
function ClientSections({ client }: { client: Client }) {
  const { id: clientId, scopes, consentedAt } = client;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState(VIEW_SCOPES.find((viewScope) => scopes.includes(viewScope)) ?? 'view_workouts');
  const refreshControl = useRefreshControl(() => reloadClientData(clientId, scope));
  const SelectedSection = SECTION_COMPONENTS[scope];

  const header = (
    <>
      <BackHeader
        title={client.displayName}
        subtitle={consentedAt && t('coach.client.since', { date: formatInstantDate(consentedAt) })}
        actions={<ClientMenu client={client} />}
      />
      <SectionTabs
        label={t('coach.client.sectionsLabel')}
        sections={VIEW_SCOPES}
        getLabel={(name) => t(`coach.client.sections.${name}`)}
        value={scope}
        onChange={setScope}
      />
    </>
  );
  const footer = scopes.includes('assign_routines') && (
    <Button
      icon={ClipboardList}
      label={t('coach.assignment.title')}
      onPress={() => navigation.navigate('AssignRoutine', { clientId })}
    />
  );
  return (
    <Screen header={header} footer={footer} layout="fixed">
      <ScrollView
        key={scope}
        tabIndex={0}
        refreshControl={refreshControl.element}
        contentContainerStyle={styles.content}
      >
        {scopes.includes(scope) ? (
          <SelectedSection client={client} />
        ) : (
          <NotSharedState client={client} scope={scope} />
        )}
      </ScrollView>
    </Screen>
  );
}

export function ClientScreen({ route }: ScreenProps<'Client'>) {
  return (
    <ClientGate clientId={route.params.clientId}>
      {(client) => <ClientSections key={client.id} client={client} />}
    </ClientGate>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
