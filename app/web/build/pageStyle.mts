import type { Plugin } from 'vite';
import { theme } from './theme.mts';

const { colors, COLUMN_WIDTH, shadow } = theme;

// `contain` makes the body the frame of everything fixed, such as a dialog.
// A screen behind the current one is skipped, also by the Tab key, but
// keeps its layout: a list whose rows measure nothing would draw all of them.
const css = `
html{height:100%;background:${colors.rule};-webkit-text-size-adjust:100%}
body{height:100%;max-width:${COLUMN_WIDTH}px;margin:0 auto!important;contain:strict;background:${colors.page};box-shadow:${shadow}}
#root{display:flex;height:100%}
:focus-visible{outline:2px solid ${colors.ink};outline-offset:-2px}
*{scrollbar-width:thin}
[aria-hidden=true][style*="display: none"]{display:flex!important;content-visibility:hidden}
.icon{flex:none;width:1em;height:1em;font-family:Icons;line-height:1}
.icon::before{content:attr(data-glyph)}
@media (prefers-reduced-motion:no-preference){.sweep{background-size:200%;animation:sweep 1.2s linear infinite}}
.spin{display:flex;animation:spin .8s linear infinite}
@keyframes spin{to{rotate:1turn}}
@keyframes sweep{to{background-position:-200%}}`;

/** The little CSS that React Native's styles cannot express, in the page. */
export const pageStyle = (): Plugin => ({
  name: 'page-style',
  transformIndexHtml: () => [{ tag: 'style', children: css, injectTo: 'head' }],
});
