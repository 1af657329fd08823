@import 'tailwindcss' source('.');
@import '@fontsource/inter/400.css';
@import '@fontsource/inter/500.css';
@import '@fontsource/inter/700.css';
@import './theme.generated.css';

@theme {
  --font-sans: Inter, system-ui, sans-serif;
  --animate-fade-in: fade-in 200ms ease-out;
  --animate-zoom-in: zoom-in 200ms ease-out;
  --animate-slide-in: slide-in 200ms ease-out;

  @keyframes fade-in {
    from {
      opacity: 0;
    }
  }

  @keyframes zoom-in {
    from {
      opacity: 0;
      scale: 0.97;
    }
  }

  @keyframes slide-in {
    from {
      translate: -100% 0;
    }
  }
}

@layer base {
  main * {
    /* Keeps a focused control clear of the sticky top bar. */
    @apply scroll-mt-16;
  }

  body {
    @apply bg-card text-t4 text-text antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-text;
  }

  /* Chromium outlines an SVG element, such as the chart, after a click too. */
  :focus:not(:focus-visible) {
    outline: none;
  }

  button:enabled {
    @apply cursor-pointer;
  }

  @media print {
    body:has(> [data-printout]) {
      /* An open dialog locks scrolling with an important rule, which would clip the printout to one page. */
      overflow: visible !important;

      & > :not([data-printout]) {
        display: none !important;
      }
    }
  }
}
