import { HttpStatusCode } from 'axios';

import { ApiError, NETWORK_ERROR_CODE } from './ApiError';
import { buildAuthHeaders } from './createSessionApi';
import { parseJson } from './parseJson';
import { zHealth, zStoredFile } from './schemas';

const FILES_PATH = '/files';

export function buildRemoteUrl(fileId) {
  return `${FILES_PATH}/${fileId}`;
}

export function parseFileId(remoteUrl) {
  return remoteUrl.split('/').pop();
}

/**
 * Creates the calls under /files. The file system streams the transfers, so no file is held in
 * memory. URLs are built from ids and never read from records: the token goes to `apiUrl` only.
 */
export function createFileApi({ api, apiUrl, fileSystem }) {
  function sendTransfer(startTransfer) {
    return api.callWithAccessToken(async (accessToken) => {
      const transfer = startTransfer(buildAuthHeaders(accessToken));
      const { status, body, headers } = await transfer.catch((cause) => {
        throw new ApiError({ code: NETWORK_ERROR_CODE, cause });
      });
      if (status >= HttpStatusCode.MultipleChoices) {
        const retryAfterSeconds = Number(new Headers(headers).get('Retry-After')) || null;
        throw new ApiError({ code: parseJson(body)?.code, status, retryAfterSeconds });
      }
      return parseJson(body);
    });
  }

  /** Resolves with false for a 404 and true for a success. */
  async function isResourceFound(request) {
    try {
      await request;
      return true;
    } catch (error) {
      if (error.status === HttpStatusCode.NotFound) {
        return false;
      }
      throw error;
    }
  }

  return {
    /** Resolves with the StoredFile, whose `mimeType` the server detected from the content. */
    async uploadFile(fileId, options) {
      const url = `${apiUrl}${FILES_PATH}`;
      const result = await sendTransfer((headers) =>
        fileSystem.uploadFile({ ...options, url, headers, fields: { id: fileId } }),
      );
      if (!zStoredFile.safeParse(result).success) {
        throw new ApiError({ code: NETWORK_ERROR_CODE });
      }
      return result;
    },
    /** Resolves with whether the server has the file. Invalid content is a network error. */
    downloadFile(fileId, path, isValidFile) {
      const url = `${apiUrl}${buildRemoteUrl(fileId)}`;
      return isResourceFound(
        sendTransfer((headers) => fileSystem.downloadFile({ url, headers, path, isValidFile })),
      );
    },
    isServerHealthy: () =>
      api.sendRequest({ url: '/health', responseSchema: zHealth }).then(
        () => true,
        () => false,
      ),
    deleteFile(fileId) {
      return isResourceFound(api.sendRequest({ method: 'delete', url: buildRemoteUrl(fileId) }));
    },
  };
}
