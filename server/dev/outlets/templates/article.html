<!doctype html>
<html lang="{{.Outlet.Language}}">
  <head>
    <meta charset="utf-8">
    <title>{{html .Article.Title}} | {{html .Outlet.Name}}</title>
    <meta property="og:type" content="article">
    <meta property="og:title" content="{{html .Article.Title}}">
    <meta property="og:description" content="{{html .Article.Summary}}">
    {{- if .Article.Illustration}}
    <meta property="og:image" content="{{.Outlet.BuildImageURL .Article.Illustration}}">
    {{- end}}
    <meta property="article:section" content="{{html .Article.Section}}">
    {{- range .Article.Tags}}
    <meta property="article:tag" content="{{html .}}">
    {{- end}}
    <script>window.dataLayer = [{ pageType: "article" }];</script>
  </head>
  <body>
    <div class="cookie-banner">{{.Labels.Cookies}} <button>OK</button></div>
    <header class="site-header">
      <a href="/">{{html .Outlet.Name}}</a>
      <nav>{{range .Articles}}<a href="/section/{{.RubricID}}">{{html .Section}}</a> {{end}}</nav>
      <form action="/search"><input name="q"></form>
    </header>
    <main>
      <article>
        <h1>{{html .Article.Title}}</h1>
        <time datetime="{{.Article.PublishedAt.Format "2006-01-02T15:04:05Z07:00"}}">{{.Article.PublishedAt.Format "02.01.2006, 15:04"}}</time>
        {{- if .Article.Illustration}}
        <img src="/images/{{.Article.Illustration}}.jpg" width="1280" height="720" alt="">
        {{- end}}
        <div class="article-body">
          {{.Article.BodyHTML}}
          <p><strong>{{.Labels.Related}}:</strong> {{with index .Articles 0}}<a href="/news/{{html .Slug}}">{{html .Title}}</a>{{end}}</p>
          <p><a href="/subscribe">{{.Labels.Subscribe}}</a></p>
        </div>
        <div class="share-buttons"><a href="/share">{{.Labels.Share}}</a></div>
      </article>
      <aside class="sidebar">
        <h2>{{.Labels.Related}}</h2>
        <ul>
          {{- range .Articles}}
          <li><a href="/news/{{html .Slug}}">{{html .Title}}</a></li>
          {{- end}}
        </ul>
      </aside>
    </main>
    <footer>© {{html .Outlet.Name}}. {{.Labels.Copyright}}</footer>
    <img src="/pixel.gif" width="1" height="1" alt="">
  </body>
</html>
