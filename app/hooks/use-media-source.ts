import { useQuery } from '@tanstack/react-query';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { usePlatform } from '../platform/PlatformProvider';
import { getAuthorizationHeaders } from '../services/api/request';

/** Less than the minute for which `getAuthorizationHeaders` guarantees its token. */
const TOKEN_CHECK_INTERVAL_MS = 45_000;

/** Returns the image source of the API's photo at `url`. Its identity changes only with `url` or the access token. */
export function useMediaSource(url: string | null | undefined): ImageSource | undefined {
  const { apiBaseUrl } = usePlatform();
  const { data: headers } = useQuery({
    queryKey: ['authorization-headers'],
    queryFn: getAuthorizationHeaders,
    enabled: Boolean(url),
    networkMode: 'always',
    refetchInterval: TOKEN_CHECK_INTERVAL_MS,
  });
  return useMemo(() => (url && headers ? { uri: apiBaseUrl + url, headers } : undefined), [apiBaseUrl, url, headers]);
}
