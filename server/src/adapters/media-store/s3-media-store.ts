import {
  CopyObjectCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { MediaNotFoundError, type MediaStore } from './media-store.ts';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 30_000;

interface S3MediaStoreOptions {
  /** The URL of an S3-compatible server. Omitted for Amazon S3. */
  endpoint?: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3MediaStore(options: S3MediaStoreOptions): MediaStore {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = options;
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // A self-hosted server rarely has a DNS name per bucket.
    forcePathStyle: endpoint !== undefined,
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: SOCKET_TIMEOUT_MS },
  });

  return {
    async writeObject(key, bytes) {
      await client.send(new PutObjectCommand({ Bucket: bucket, Key: key, Body: bytes, ContentType: 'image/jpeg' }));
    },

    async readObject(key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }));
        if (!Body) {
          throw new Error(`GetObject returned no body for key=${key}`);
        }
        return Buffer.from(await Body.transformToByteArray());
      } catch (error) {
        throw error instanceof NoSuchKey ? new MediaNotFoundError(key, { cause: error }) : error;
      }
    },

    async copyObject(sourceKey, targetKey) {
      try {
        // SeaweedFS answers CopyObject for a missing source with InvalidArgument, where Amazon S3 uses NoSuchKey.
        await client.send(new HeadObjectCommand({ Bucket: bucket, Key: sourceKey }));
      } catch (error) {
        throw error instanceof NotFound ? new MediaNotFoundError(sourceKey, { cause: error }) : error;
      }
      await client.send(
        new CopyObjectCommand({ Bucket: bucket, Key: targetKey, CopySource: `${bucket}/${sourceKey}` }),
      );
    },

    async deleteObject(key) {
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },

    async *listObjects() {
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket })) {
        for (const { Key, LastModified } of page.Contents ?? []) {
          if (Key && LastModified) {
            yield { key: Key, modifiedAt: LastModified };
          }
        }
      }
    },
  };
}
