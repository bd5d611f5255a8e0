for (const toggleButton of document.querySelectorAll('button[aria-controls]')) {
  const input = document.getElementById(toggleButton.getAttribute('aria-controls'));
  toggleButton.addEventListener('click', () => {
    const shouldShow = input.type === 'password';
    input.type = shouldShow ? 'text' : 'password';
    toggleButton.setAttribute('aria-pressed', String(shouldShow));
  });
}

// The link works once, so a second tap would replace the confirmation with the expired-link page.
document.addEventListener('submit', (event) => {
  event.target.querySelector('[type=submit]').disabled = true;
});
