@page {
  margin: 36pt;

  @bottom-right {
    content: counter(page) ' / ' counter(pages);
    color: #555d6d;
    font:
      11px Inter,
      sans-serif;
  }
}

@media print {
  body {
    max-width: none;
    padding: 0;
    background: none;
  }

  footer {
    padding: 16px 0 0;
    border-top: 1px solid #dcdee3;
  }

  .brand {
    height: auto;
    padding: 0;
  }

  .card {
    margin: 0;
    padding: 16px 0;
    border-radius: 0;
  }

  .room {
    border-top: 1px solid #dcdee3;
    break-inside: avoid;
  }

  .room-index a {
    min-height: 34px;
    font-size: 14px;
    break-inside: avoid;
  }

  .note {
    padding: 10px;
    font-size: 13px;
  }

  .muted {
    font-size: 11px;
  }

  .expiry {
    display: none;
  }
}
