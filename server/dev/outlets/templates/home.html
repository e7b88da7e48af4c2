<!doctype html>
<html lang="{{.Outlet.Language}}">
  <head>
    <meta charset="utf-8">
    <title>{{html .Outlet.Name}}</title>
    <link rel="alternate" type="application/{{.Outlet.FeedFormat}}+xml" href="/feed.xml">
    {{- if .Outlet.Logo}}
    <link rel="apple-touch-icon" sizes="256x256" href="/logo.png">
    {{- end}}
  </head>
  <body>
    <h1>{{html .Outlet.Name}}</h1>
    <ul>
      {{- range .Articles}}
      <li><a href="/news/{{html .Slug}}">{{html .Title}}</a></li>
      {{- end}}
    </ul>
  </body>
</html>
