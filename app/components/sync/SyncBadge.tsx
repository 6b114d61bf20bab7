import type { EntityType } from '@ironweek/core/sync/registry';
import CloudExclamationPoint from '@lucide/icons/icons/cloud-exclamation-point';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsOnline, useSyncState, useSyncStatus } from '../../store/sync-status';
import { sizes } from '../../theme/tokens';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';

/** A write that syncs within this time shows no badge, so that rows do not flicker on a good connection. */
const PENDING_DELAY_MS = 1000;
const APPEARANCES = {
  pending: { icon: CloudUpload, tone: 'warning' },
  failed: { icon: CloudExclamationPoint, tone: 'error' },
} as const;

interface SyncBadgeProps {
  type: EntityType;
  entityKey: string;
  /** Shows the icon alone, for a narrow row. */
  isCompact?: boolean;
}

function UnsyncedBadge({ state, isCompact }: { state: keyof typeof APPEARANCES; isCompact: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSyncError = useSyncStatus((status) => status.error !== null);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PENDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (state === 'pending' && isOnline && !hasSyncError && !hasDelayElapsed) return null;
  const { icon, tone } = APPEARANCES[state];
  const label = t(`sync.badge.${state}`);
  return isCompact ? (
    <View accessible role="img" aria-label={label}>
      <Icon icon={icon} color={tone} size={sizes.iconSmall} />
    </View>
  ) : (
    <Badge icon={icon} tone={tone} label={label} />
  );
}

/** Marks an entity that the server has not confirmed, and renders nothing otherwise. */
export function SyncBadge({ type, entityKey, isCompact = false }: SyncBadgeProps) {
  const state = useSyncState(type, entityKey);
  return state === 'synced' ? null : <UnsyncedBadge state={state} isCompact={isCompact} />;
}
