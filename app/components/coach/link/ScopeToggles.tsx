import { VIEW_SCOPES, type CoachLink, type CoachScope } from '@ironweek/core/coach/links';
import { xor } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { formatRelativeTime } from '../../../locales/date-formats';
import { i18n } from '../../../locales/i18n';
import { ListGroup } from '../../common/ListGroup';
import { ToggleRow } from '../../common/ToggleRow';
import { getFirstName } from '../coach-text';
import { SCOPE_ICONS } from '../scope-icons';

interface ScopeTogglesProps {
  link: CoachLink;
  scopes: readonly CoachScope[];
  onChange: (scopes: CoachScope[]) => void;
}

function formatLastUse({ state, lastViewedAt }: CoachLink, scope: CoachScope): string | undefined {
  const usedAt = lastViewedAt[scope];
  const verb = scope === 'assign_routines' ? 'Assigned' : 'Viewed';
  if (state !== 'active') return undefined;
  if (usedAt) return i18n.t(`coach.scopes.last${verb}`, { time: formatRelativeTime(usedAt) });
  return i18n.t(`coach.scopes.never${verb}`);
}

/** One switch per scope. For an active link, each also says when the coach last used it. */
export function ScopeToggles({ link, scopes, onChange }: ScopeTogglesProps) {
  const { t } = useTranslation();
  const name = getFirstName(link.coach);
  const renderToggle = (scope: CoachScope) => (
    <ToggleRow
      key={scope}
      icon={SCOPE_ICONS[scope]}
      title={t(`coach.scopes.title.${scope}`)}
      subtitle={[t(`coach.scopes.description.${scope}`), formatLastUse(link, scope)].filter(Boolean).join('\n')}
      value={scopes.includes(scope)}
      onChange={() => onChange(xor(scopes, [scope]))}
    />
  );
  return (
    <>
      <ListGroup title={t('coach.scopes.canSee', { name })}>{VIEW_SCOPES.map(renderToggle)}</ListGroup>
      <ListGroup title={t('coach.scopes.canAlso', { name })}>{renderToggle('assign_routines')}</ListGroup>
    </>
  );
}
