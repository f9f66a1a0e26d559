import { CannotShow, tellApp } from './app-link.js';

const SHOWN_TYPES = /^(application\/pdf|image\/)/;

/** The file as a Blob. It uses XMLHttpRequest, which alone reports progress. */
export const download = ({ uri, headers }) =>
  new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);

    request.onprogress = ({ loaded, total }) => {
      if (total) tellApp({ percent: Math.floor((100 * loaded) / total) });
    };
    request.onerror = () => reject(new CannotShow('unreachable'));
    request.onload = () => {
      const { status, response } = request;
      if (status === 200 && SHOWN_TYPES.test(response.type)) resolve(response);
      else reject(new CannotShow(status >= 400 && status < 500 ? 'refused' : 'unreachable'));
    };
    request.send();
  });
