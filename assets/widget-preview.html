<!doctype html>
<!-- The pictures in Android's widget picker. Bars replace text, so they suit every language. -->
<style>
  body {
    margin: 0;
  }
  section {
    box-sizing: border-box;
    width: 364px;
    padding: 14px 16px 8px;
    border-radius: 24px;
    background: #ffffff;
  }
  header,
  article {
    display: flex;
    align-items: center;
    gap: 12px;
  }
  header {
    gap: 6px;
  }
  article + article {
    border-top: 1px solid #e5e7eb;
  }
  #medium article {
    height: 42px;
  }
  #large article {
    height: 66px;
  }
  p {
    display: grid;
    flex: 1;
    gap: 7px;
    margin: 0;
  }
  b,
  small {
    height: 9px;
    border-radius: 5px;
    background: #62626b;
  }
  small {
    width: 88px;
    height: 7px;
    background: #c8ccd4;
  }
  header small {
    margin-left: auto;
  }
  figure {
    width: 48px;
    height: 48px;
    margin: 0;
    border-radius: 10px;
    background:
      radial-gradient(circle at 70% 30%, #fff6d6 14%, transparent 16%),
      linear-gradient(#9fd0f7 60%, #f5ce4f 60%);
  }
</style>

<section id="medium">
  <header>
    <img src="widget-logo.png" width="20" /><b style="width: 52px"></b><small></small>
  </header>
  <article>
    <p><b></b><small></small></p>
  </article>
  <article>
    <p><b style="width: 82%"></b><small></small></p>
  </article>
  <article>
    <p><b style="width: 92%"></b><small></small></p>
  </article>
</section>

<section id="large">
  <header>
    <img src="widget-logo.png" width="20" /><b style="width: 52px"></b><small></small>
  </header>
  <article>
    <p><b></b><b style="width: 70%"></b><small></small></p>
    <figure></figure>
  </article>
  <article>
    <p><b></b><b style="width: 45%"></b><small></small></p>
    <figure></figure>
  </article>
  <article>
    <p><b></b><b style="width: 85%"></b><small></small></p>
    <figure></figure>
  </article>
  <article>
    <p><b></b><b style="width: 55%"></b><small></small></p>
    <figure></figure>
  </article>
  <article>
    <p><b></b><b style="width: 75%"></b><small></small></p>
    <figure></figure>
  </article>
</section>
