import { darkColors, lightColors } from '@/theme/tokens';

const LOGINS = ['Test account 1', 'Test account 2'];

const color = (name: keyof typeof lightColors) =>
  `light-dark(${lightColors[name]}, ${darkColors[name]})`;

/** Its forms post to the page's own address, which holds the app's request. */
export const LOGINS_PAGE = `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width">
<title>Test logins</title>
<style>
  html { color-scheme: light dark; background: ${color('background')}; color: ${color('text')} }
  body { font: 16px/1.5 system-ui; max-width: 24rem; margin: 3rem auto; padding: 0 1rem }
  p, label { color: ${color('muted')} }
  form { display: grid; gap: .5rem; margin-top: 1.5rem }
  button, input { font: inherit; color: inherit; padding: .75rem 1rem; border-radius: 12px;
    border: 1px solid ${color('outline')}; background: ${color('surface')} }
  button { font-weight: 600; cursor: pointer }
</style>
<h1>Test logins</h1>
<p>This page stands in for Google and Apple in development. Choose the same account in two browser
profiles to sync them.</p>
<form method="post">
  ${LOGINS.map((login) => `<button name="login" value="${login}">${login}</button>`).join('')}
</form>
<form method="post">
  <label for="other">Or name another account</label>
  <input id="other" name="login" required>
  <button>Continue</button>
</form>`;
