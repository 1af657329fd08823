import { z } from 'zod';
import type { Transport } from '@/lib/api/api-client';
import { createHttpTransport } from '@/lib/api/http-transport';

const uploadSchema = z.object({ photo: z.object({ uri: z.string(), name: z.string(), type: z.string() }) });

/** React Native reads a `{ uri, name, type }` part from disk by itself. A browser needs the part as a File. */
export function createBrowserTransport(apiUrl: string): Transport {
  const transport = createHttpTransport(apiUrl);

  return async (request) => {
    const { data: upload } = uploadSchema.safeParse(request.body);
    if (!upload) {
      return transport(request);
    }
    const { uri, name, type } = upload.photo;
    const response = await fetch(uri);
    return transport({
      ...request,
      body: { ...request.body, photo: new File([await response.blob()], name, { type }) },
    });
  };
}
