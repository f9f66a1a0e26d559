import { SECOND } from '@lanetend/rules';

import { callApi, isList } from './http';

const isSignIn = (reply) => typeof reply.accessToken === 'string';
const isUser = (reply) => Array.isArray(reply.roles);

export const checkHealth = ({ caller }) =>
  callApi({
    caller,
    path: '/health',
    patience: 8 * SECOND,
    expect: ({ status, version }) => status === 'ok' && typeof version === 'string',
  });

export const postSetup = ({ caller, ...body }) =>
  callApi({ caller, method: 'post', path: '/setup', body, expect: isSignIn });

export const postSignIn = ({ caller, ...body }) =>
  callApi({ caller, method: 'post', path: '/auth/login', body, expect: isSignIn });

export const postSignOut = ({ caller }) =>
  callApi({ caller, method: 'post', path: '/auth/logout' });

export const fetchMe = ({ caller }) => callApi({ caller, path: '/me', expect: isUser });

export const patchMe = ({ caller, ...body }) =>
  callApi({ caller, method: 'patch', path: '/me', body, expect: isUser });

export const postPassword = ({ caller, ...body }) =>
  callApi({ caller, method: 'post', path: '/me/password', body });

export const fetchProperties = ({ caller }) =>
  callApi({ caller, path: '/properties', expect: isList });

export const fetchStaff = ({ caller }) => callApi({ caller, path: '/staff', expect: isList });
