import { createOption, type Option, splitOnce } from './Option';

/** Starts with an address or an option, and has an option. A URL or a query does not match. */
const CONFIGURATION =
  /^(?:[^\s,=/]+,\s*)+[\w$]+\s*=|^\w+\s*=(?![^,]*:\/\/)[^,]*,/;
const SURROUNDING_QUOTES = /^["'“](.*)["'”]$/s;
/** StackExchange.Redis's default when `ssl` is true. */
const DEFAULT_TLS_PORT = '6380';

function readItem(item: string): Option {
  const [name, value = ''] = splitOnce(item, '=');
  return createOption(name.trim(), value.trim());
}

/** Reads StackExchange.Redis's `host:port,option=value,…`. Returns undefined for other text. */
export function readDotNetString(text: string): Option[] | undefined {
  const configuration = text.trim().replace(SURROUNDING_QUOTES, '$1');
  if (!CONFIGURATION.test(configuration)) return undefined;
  const items = configuration.split(',').filter((item) => item.trim() !== '');
  const addresses = items.filter((item) => !item.includes('='));
  const options = items.filter((item) => item.includes('=')).map(readItem);
  const findValue = (expectedName: string) =>
    options.find(({ label }) => label.toLowerCase() === expectedName)?.value;

  options.push(createOption('tls', 'false'));
  if (findValue('servicename') !== undefined) {
    return [
      createOption('sentinels', addresses.join()),
      createOption('sentinelUsername', findValue('user') ?? ''),
      createOption('sentinelPassword', findValue('password') ?? ''),
      ...options,
    ];
  }
  const [address = '', ...otherAddresses] = addresses;
  const usesTlsPort =
    findValue('ssl')?.toLowerCase() === 'true' && !/:\d+\s*$/.test(address);
  return [
    createOption('host', address),
    ...(usesTlsPort ? [createOption('port', DEFAULT_TLS_PORT)] : []),
    ...otherAddresses.map((label) => ({ label: label.trim(), value: '' })),
    ...options,
  ];
}
