import { Thumbnail } from '@tendero/ui';

import { useApi } from '../auth/SessionProvider';

export const ProductThumbnail = ({ url, size = 52 }: { url: string | null | undefined; size?: number }) => {
  const api = useApi();
  return <Thumbnail uri={url ? api.resolveMediaUrl(url) : undefined} size={size} />;
};
