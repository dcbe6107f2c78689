import type { AxiosAdapter } from 'axios';

import type { Clock } from '@/domain/time';
import type { ApiSchemas, PushRequest } from '@/services/sync/apiTypes';
import { UNAUTHORIZED_CLOSE_CODE } from '@/services/sync/liveUpdates';
import { MAX_PUSH_ROWS } from '@/services/sync/pushChanges';
import type { EventSocket, SyncServer } from '@/services/sync/SyncServices';

import { createFakeAccount, type FakeAccount } from './FakeAccount';
import { createFileResponse, storeCover } from './fakeFiles';
import {
  createErrorResponse,
  createFakeAdapter,
  readFormFile,
  type FakeRequest,
  type FakeResponse,
} from './fakeHttp';
import { createFakeSignIn } from './fakeSignIn';

const ABNORMAL_CLOSE_CODE = 1006;

/** Read on every request, so a test or the dev panel can change it at any time. */
export interface FakeBehavior {
  /** `lostResponse` applies the request and then drops the connection. */
  fault: 'unreachable' | 'serverError' | 'unauthorized' | 'lostResponse' | null;
  delayMs: number;
  pageRowCount: number;
  maxCoverCount: number;
  isRenewingTokens: boolean;
  onRequest?: (request: FakeRequest) => void | Promise<void>;
}

export interface FakeSyncServer extends SyncServer {
  adapter: AxiosAdapter;
  behavior: FakeBehavior;
  /** Runs the server's hourly purge and returns the ids that it erased. */
  purgeExpiredRecords(): string[];
}

interface FakeServerOptions {
  clock: Clock;
  createId: () => string;
  hashBytes: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
}

interface FakeUser {
  id: string;
  email: string;
  account: FakeAccount;
}

/** An in-memory server with the routes of the real one. The contract tests hold the two together. */
export function createFakeSyncServer(options: FakeServerOptions): FakeSyncServer {
  const { clock, createId, hashBytes } = options;
  const behavior: FakeBehavior = {
    fault: null,
    delayMs: 0,
    pageRowCount: 2000,
    maxCoverCount: Infinity,
    isRenewingTokens: false,
  };
  const signIn = createFakeSignIn(clock);
  const usersByEmail = new Map<string, FakeUser>();
  const usersByToken = new Map<string, FakeUser>();
  const tokensBySocket = new Map<EventSocket, string>();

  function createToken(user: FakeUser): string {
    const token = createId();
    usersByToken.set(token, user);
    return token;
  }

  function findUser(token: string | null): FakeUser | undefined {
    return behavior.fault === 'unauthorized' ? undefined : usersByToken.get(token ?? '');
  }

  /** Tells the sockets of `email` about a change, and closes those whose session has ended. */
  function notifySockets(email?: string): void {
    for (const [socket, token] of tokensBySocket) {
      const user = findUser(token);
      if (!user) {
        tokensBySocket.delete(socket);
        socket.onclose?.({ code: UNAUTHORIZED_CLOSE_CODE });
      } else if (user.email === email) socket.onmessage?.();
    }
  }

  function verifyCode(email: string, code: string): FakeResponse {
    if (!signIn.consumeCode(email, code)) return createErrorResponse(400, 'invalidCode');
    const user = usersByEmail.get(email) ?? {
      id: createId(),
      email,
      account: createFakeAccount(clock, () => notifySockets(email)),
    };
    usersByEmail.set(email, user);
    return { status: 200, body: { token: createToken(user), userId: user.id } };
  }

  function deleteTokens(shouldDelete: (token: string, user: FakeUser) => boolean): FakeResponse {
    for (const [token, user] of usersByToken) {
      if (shouldDelete(token, user)) usersByToken.delete(token);
    }
    notifySockets();
    return { status: 204 };
  }

  async function routeUserRequest(request: FakeRequest, user: FakeUser): Promise<FakeResponse> {
    const { account } = user;
    const [route, hash = ''] = request.route.split(/(?<=covers)\//);
    switch (route) {
      case 'GET /sync':
        return { status: 200, body: account.pullPage(request.since, behavior.pageRowCount) };
      case 'POST /sync': {
        const rows = request.body as PushRequest;
        const isTooLarge = Object.values(rows).flat().length > MAX_PUSH_ROWS;
        if (isTooLarge) return createErrorResponse(413, 'tooManyRows');
        return { status: 200, body: account.pushRows(rows) };
      }
      case 'GET /covers':
        return createFileResponse(account.covers.get(hash));
      case 'PUT /covers': {
        const bytes = await readFormFile(request.body);
        const upload = { hash, actualHash: await hashBytes(bytes), bytes };
        return storeCover(account, upload, behavior.maxCoverCount);
      }
      case 'GET /backup':
        return createFileResponse(account.backup);
      case 'PUT /backup':
        account.backup = await readFormFile(request.body);
        return { status: 204 };
      case 'DELETE /auth/session':
        return deleteTokens((token) => token === request.token);
      case 'DELETE /account':
        usersByEmail.delete(user.email);
        return deleteTokens((_token, owner) => owner === user);
      default:
        return createErrorResponse(404, 'notFound');
    }
  }

  async function routeRequest(request: FakeRequest): Promise<FakeResponse> {
    if (request.route === 'GET /health') return { status: 200 };
    if (request.route.startsWith('POST /auth/')) {
      const body = request.body as ApiSchemas['VerifyRequest'];
      const email = body.email.trim().toLowerCase();
      return request.route === 'POST /auth/code'
        ? signIn.requestCode(email)
        : verifyCode(email, body.code);
    }
    const user = findUser(request.token);
    if (!user) return createErrorResponse(401, 'unauthorized');
    const headers = behavior.isRenewingTokens && { 'x-session-token': createToken(user) };
    return { ...(await routeUserRequest(request, user)), ...(headers && { headers }) };
  }

  async function handleRequest(request: FakeRequest): Promise<FakeResponse | null> {
    await behavior.onRequest?.(request);
    if (behavior.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, behavior.delayMs));
    if (behavior.fault === 'unreachable') return null;
    if (behavior.fault === 'serverError') return createErrorResponse(503, 'serviceUnavailable');
    const response = await routeRequest(request);
    return behavior.fault === 'lostResponse' ? null : response;
  }

  function openSocket(): EventSocket {
    const socket: EventSocket = {
      onopen: null,
      onmessage: null,
      onclose: null,
      send(token) {
        if (!findUser(token)) return socket.onclose?.({ code: UNAUTHORIZED_CLOSE_CODE });
        tokensBySocket.set(socket, token);
        socket.onmessage?.();
      },
      close: () => void tokensBySocket.delete(socket),
    };
    void Promise.resolve().then(() => {
      const isDown = behavior.fault === 'unreachable' || behavior.fault === 'serverError';
      if (isDown) socket.onclose?.({ code: ABNORMAL_CLOSE_CODE });
      else socket.onopen?.();
    });
    return socket;
  }

  return {
    url: 'https://sync.invalid',
    adapter: createFakeAdapter(handleRequest),
    openSocket,
    behavior,
    purgeExpiredRecords: () =>
      [...usersByEmail.values()].flatMap(({ account }) => account.purgeExpiredRecords()),
  };
}
