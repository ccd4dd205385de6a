import { type ReactElement, useMemo } from 'react';

import { useMember } from '@/hooks/useMember';
import { useServices } from '@/hooks/useServices';
import { getAuthorizationHeaders } from '@/services/api/client';

import { type PhotoDisplayProps, PhotoImage } from './PhotoImage';

/** An uploaded image, requested with the member's token. It fills its parent. */
export function MediaImage({
  mediaId,
  ...displayProps
}: PhotoDisplayProps & { mediaId: string }): ReactElement {
  const { apiUrl } = useServices();
  const { token } = useMember();
  const query = displayProps.variant === 'thumbnail' ? '?variant=thumbnail' : '';
  const uri = `${apiUrl}/media/${mediaId}${query}`;
  const source = useMemo(() => ({ uri, headers: getAuthorizationHeaders(token) }), [uri, token]);
  return <PhotoImage key={uri} source={source} {...displayProps} />;
}
