import {OPERATOR_LOGIN} from '../../dev/operatorLogin';
import {buildPlatform} from '../../test/builders';
import {SERVER_URL} from '../support/baseConfig';
import {expect, test} from '../support/preview';

const OPERATOR_URL = `${SERVER_URL}/operator`;

async function signInOperator(request) {
  const response = await request.post(`${OPERATOR_URL}/auth/login`, {
    form: OPERATOR_LOGIN,
  });
  return {Authorization: `Bearer ${(await response.json()).access_token}`};
}

async function publishPlatformName(request, platformId, name) {
  const headers = await signInOperator(request);
  const current = await request.get(
    `${OPERATOR_URL}/config/platforms/${platformId}`,
    {headers},
  );
  const buffer = Buffer.from(JSON.stringify({...(await current.json()), name}));
  await request.post(`${OPERATOR_URL}/config/publications`, {
    headers,
    multipart: {
      file: {name: `${platformId}.json`, mimeType: 'application/json', buffer},
    },
    failOnStatusCode: true,
  });
}

test('a published platform file reaches the running app', async ({
  page,
  preview,
  request,
}) => {
  // The database outlives the test, and publishing unchanged content is refused.
  const name = `Snapchat ${Date.now()}`;
  await preview.openApp({data: {platforms: [buildPlatform({id: 'snapchat'})]}});

  await publishPlatformName(request, 'snapchat', name);

  await expect(page.getByText(name)).toBeVisible();
  await publishPlatformName(request, 'snapchat', 'Snapchat');
});
