import { AxiosError } from 'axios';

import { createApiClient } from '../client';
import { downloadFile } from '../services/files';

it('reads the error code of a refused download from its binary body', async () => {
  const api = createApiClient({
    async adapter(config) {
      throw new AxiosError('status 403', undefined, config, undefined, {
        config,
        data: Uint8Array.from(Buffer.from('{"code":"no_access"}')).buffer,
        headers: { 'content-type': 'application/json' },
        status: 403,
        statusText: '',
      });
    },
    apiOrigin: 'https://api.fallnah.test',
  });

  await expect(downloadFile(api, '/files/key')).rejects.toMatchObject({
    code: 'no_access',
    status: 403,
  });
});
